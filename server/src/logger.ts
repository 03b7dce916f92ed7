import { DrizzleQueryError } from 'drizzle-orm';
import {
    pino,
    stdSerializers,
    type DestinationStream,
    type LevelWithSilent,
    type Logger,
} from 'pino';

/** A Drizzle error repeats the query's parameters, which hold users' data and token hashes. */
function serializeError(error: Error): object {
    if (error instanceof DrizzleQueryError) {
        return { type: 'DrizzleQueryError', message: error.cause?.message, query: error.query };
    }
    return stdSerializers.err(error);
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
    return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}
