import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { users } from './accounts/accountTables.js';
import { ConfigurationError, parseEnvironment } from './config/environment.js';
import { runEntryPoint } from './config/runEntryPoint.js';
import { databaseVariablesSchema } from './config/serverConfig.js';
import { connectToDatabase } from './database/database.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { createLogger } from './logger.js';
import { grantSubscription } from './subscriptions/grantSubscription.js';

const argumentsSchema = z.tuple([
    z.string().trim().toLowerCase(),
    z.coerce.number().int().min(0).max(36_500),
]);

await runEntryPoint(async () => {
    const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
    if (!parsedArguments.success) {
        throw new ConfigurationError('Usage: npm run grant-subscription -- <email> <day_count>');
    }
    const [email, dayCount] = parsedArguments.data;

    const { DATABASE_URL } = parseEnvironment(databaseVariablesSchema, process.env);
    const database = await connectToDatabase(DATABASE_URL, createLogger('error'));
    await migrateDatabase(database);
    const [user] = await database.select().from(users).where(eq(users.email, email));
    if (!user) {
        throw new ConfigurationError(`No account with email=${email}; it must sign in once first`);
    }

    const endsAt = await grantSubscription(database, user.id, dayCount);
    console.log(`${email} has complimentary access until ${endsAt.toISOString()}`);
    await database.$client.end();
});
