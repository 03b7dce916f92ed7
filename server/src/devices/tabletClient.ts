export type TabletClient = object;
