import { Model } from '@nozbe/watermelondb';

export class AirspaceCellModel extends Model {
  static override table = 'airspace_cells';
}

export class AirspaceChunkModel extends Model {
  static override table = 'airspace_chunks';
}
