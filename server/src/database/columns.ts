import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives the round trip through `Date`. */
export const INSTANT = { withTimezone: true, precision: 3 } as const;

export const idColumn = { id: uuid().primaryKey().defaultRandom() };

export const createdAtColumn = {
    createdAt: timestamp(INSTANT)
        .notNull()
        .$defaultFn(() => new Date()),
};

export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
