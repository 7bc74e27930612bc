import type { components, operations } from './schema.generated';

export type Schemas = components['schemas'];
export type FieldError = Schemas['FieldError'];
export type RecordStatus = Schemas['EditableRecord']['status'];
export type RecordQuery = NonNullable<operations['search_records']['parameters']['query']>;
export type ImportOptions = operations['start_import']['parameters']['query'];

interface DataByKind {
  subjects: Schemas['Subject'];
  decks: Schemas['DeckContent'];
  cards: Schemas['CardContent'];
  quotes: Schemas['Quote'];
  songs: Schemas['Song'];
  clips: Schemas['Clip'];
  focusTracks: Schemas['FocusTrack'];
  scoreCoefficients: Schemas['ScoreCoefficients'];
  placementRows: Schemas['PlacementRow'];
}

export type RecordKind = keyof DataByKind;
type RecordData<Kind extends RecordKind> = DataByKind[Kind];
export type ContentRecord<Kind extends RecordKind> = Omit<Schemas['EditableRecord'], 'data'> & {
  data: RecordData<Kind>;
};
