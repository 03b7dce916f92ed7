import type { CallToolResult, McpServer, ToolAnnotations } from '@modelcontextprotocol/server';
import type { z } from 'zod';
import { ApiError } from '../http/apiError.js';
import type { ServerContext } from '../serverContext.js';

interface ToolContract<Input, Result> {
    name: string;
    title: string;
    description: string;
    annotations: ToolAnnotations;
    inputSchema: z.ZodType<Input>;
    /** The result is sent as JSON text, without undeclared fields. */
    resultSchema: z.ZodType<unknown, Result>;
}

export interface ToolCaller {
    context: ServerContext;
    userId: string;
}

export type ToolRegistration = (server: McpServer, caller: ToolCaller) => void;

function createTextResult(value: unknown, isError = false): CallToolResult {
    return { content: [{ type: 'text', text: JSON.stringify(value) }], isError };
}

export function defineTool<Input, Result>(
    { name, resultSchema, ...config }: ToolContract<Input, Result>,
    handleInput: (caller: ToolCaller, input: Input) => Promise<NoInfer<Result>>,
): ToolRegistration {
    async function handleCall(caller: ToolCaller, input: Input): Promise<CallToolResult> {
        try {
            return createTextResult(resultSchema.parse(await handleInput(caller, input)));
        } catch (error) {
            if (error instanceof ApiError) {
                return createTextResult({ code: error.code, message: error.message }, true);
            }
            // The SDK would send the error's own message, which can hold a query's parameters.
            caller.context.logger.error({ error, name }, 'Tool call failed');
            return createTextResult({ code: 'internal_error', message: `${name} failed` }, true);
        }
    }

    return (server, caller) => {
        server.registerTool(name, config, (input) => handleCall(caller, input));
    };
}
