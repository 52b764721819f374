import type { Position } from '@/domain/geo/position';
import type { ParsedShareLink } from '@/domain/share/share-link';

export type SharedView = Exclude<ParsedShareLink, { status: 'unusable' }>;

/** Where the map screen opens: at home, or at the view of a shared link. */
export type MapStart = { status: 'home'; home: Position } | SharedView;
