import { boolean, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { userIdColumn } from '../accounts/accountTables.js';
import { createdAtColumn, idColumn } from '../database/columns.js';

/** One row per accepted message and recipient. It outlives the items, to recognize duplicates. */
export const inboundMails = pgTable(
    'inbound_mails',
    {
        ...idColumn,
        ...userIdColumn,
        /** SHA-256 of the `Message-ID` and subject, or of the whole message if it has no id. */
        messageKey: text().notNull(),
        /** Set once the items are inserted, so that a repeated job inserts none. */
        itemIds: uuid().array(),
        isProcessed: boolean().notNull().default(false),
        ...createdAtColumn,
    },
    (table) => [unique().on(table.userId, table.messageKey)],
);

export type InboundMail = typeof inboundMails.$inferSelect;
