import { getTileUrlTemplate, PORTS } from '../config';
import { createTileServer } from './createTileServer';

createTileServer().listen(PORTS.tiles, () => {
  console.log(`Serving tiles at ${getTileUrlTemplate('localhost')}`);
});
