import { eq } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../database/database.js';
import { requireRow } from '../http/apiError.js';
import { generateReadableSecret } from '../security/secrets.js';
import { users, type User } from './accountTables.js';

const ADDRESS_SECRET_LENGTH = 10;

export function generateMailAddress(mailDomain: string): string {
    return `${generateReadableSecret(ADDRESS_SECRET_LENGTH)}@${mailDomain}`;
}

export async function getUser(database: Database, userId: string): Promise<User> {
    return requireRow(
        await database.select().from(users).where(eq(users.id, userId)),
        'user',
        userId,
    );
}

export async function findOrCreateUser(
    database: Database,
    profile: Pick<User, 'email' | 'authProvider' | 'timezone'>,
    mailDomain: string,
): Promise<User> {
    const rows = await database
        .insert(users)
        .values({
            ...profile,
            forwardingAddress: generateMailAddress(mailDomain),
            senderAddress: `send-${generateMailAddress(mailDomain)}`,
        })
        // This update changes nothing; it makes `returning` yield the existing row.
        .onConflictDoUpdate({ target: users.email, set: { email: profile.email } })
        .returning();
    return getOnlyRow(rows);
}

/** Runs `runQueries` in a transaction that excludes the user's other locked transactions. */
export function runWithUserLock<Result>(
    database: Database,
    userId: string,
    runQueries: (transaction: Database) => Promise<Result>,
): Promise<Result> {
    return database.transaction(async (transaction) => {
        await transaction
            .select({ id: users.id })
            .from(users)
            .where(eq(users.id, userId))
            .for('no key update');
        return runQueries(transaction);
    });
}
