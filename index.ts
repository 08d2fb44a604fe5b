import { createPhoneServices } from '@/createPhoneServices';
import { registerApp } from '@/registerApp';
import { createProductionBackend } from '@/services/backend/createProductionBackend';
import { getMapboxTileSource } from '@/services/device/tileSource';
import { readProductionConfig } from '@/services/productionConfig';

const config = readProductionConfig();

registerApp(
  createPhoneServices(
    createProductionBackend(config),
    getMapboxTileSource(config.mapboxToken),
    config.contactEmail,
  ),
);
