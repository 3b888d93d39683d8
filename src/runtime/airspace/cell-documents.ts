import { catalogSchema, type CatalogPackage } from '@drone-airspace/contract';
import QuickLRU from 'quick-lru';
import { boolean } from 'yup';

import { createCellIndex, type CellIndex } from '../../core/airspace/cell-index';
import type { AirspaceCatalog, AirspaceCell } from '../../core/airspace/coverage';
import { MAX_REGION_CELL_COUNT } from '../../core/airspace/region-cells';
import { CorruptPackageError } from '../../services/files';
import type { Services } from '../../services/services';
import { AirspaceDocumentModel } from '../../storage/airspace/airspace-tables';
import type { StoredCell } from '../../storage/airspace/cell-repository';
import { createDocumentRepository } from '../../storage/airspace/document-repository';
import type { AppDatabase } from '../../storage/app-database';
import { parseDocument, readPackage } from './package-reader';

const CATALOG_NAME = 'catalog.json';
const STAGING_DIRECTORY = 'airspace-staging';
const ARCHIVE_PATH = `${STAGING_DIRECTORY}/package.zip`;

const storedCatalogSchema = catalogSchema.shape({ isSample: boolean().required() });

/** Caches the results of recent loads. A failed load is not cached. */
function createLoader<Value>(loadValue: (key: string) => Promise<Value>) {
  const promises = new QuickLRU<string, Promise<Value>>({ maxSize: MAX_REGION_CELL_COUNT });
  return {
    setValue: (key: string, value: Value) => promises.set(key, Promise.resolve(value)),
    getValue(key: string): Promise<Value> {
      const promise = promises.get(key) ?? loadValue(key);
      promises.set(key, promise);
      promise.catch(() => promises.delete(key));
      return promise;
    },
  };
}

/** Stores and reads the catalogs and packages that cells refer to. Writes must not overlap. */
export function createCellDocuments(
  { airspaceSource, files }: Pick<Services, 'airspaceSource' | 'files'>,
  database: AppDatabase,
) {
  const repository = createDocumentRepository(database, AirspaceDocumentModel.table);
  const indexLoader = createLoader((ownerKey) =>
    readPackage((name) => repository.getDocument({ ownerKey, name })),
  );
  const catalogLoader = createLoader<AirspaceCatalog>(async (ownerKey) => {
    const json = await repository.getDocument({ ownerKey, name: CATALOG_NAME });
    return parseDocument(CATALOG_NAME, json, (text) =>
      storedCatalogSchema.validateSync(JSON.parse(text), { strict: true }),
    );
  });

  async function importArchive(expectedMd5: string): Promise<CellIndex> {
    const md5 = await files.computeMd5(ARCHIVE_PATH);
    if (md5 !== expectedMd5) {
      throw new CorruptPackageError(`Package MD5 must be ${expectedMd5}, received ${String(md5)}`);
    }
    await files.unzipArchive(ARCHIVE_PATH, STAGING_DIRECTORY);
    return readPackage(async (name) => {
      const text = await files.readText(`${STAGING_DIRECTORY}/${name}`);
      if (text !== null) await repository.saveDocument({ ownerKey: md5, name }, text);
      return text;
    });
  }

  return {
    /** Rejects with `CorruptPackageError` when a document is missing or invalid. */
    async readCell({ catalogKey, packageMd5 }: StoredCell): Promise<AirspaceCell> {
      return {
        catalog: await catalogLoader.getValue(catalogKey),
        index: packageMd5 === null ? createCellIndex() : await indexLoader.getValue(packageMd5),
      };
    },

    storeCatalog(catalogKey: string, catalog: AirspaceCatalog): Promise<void> {
      const json = JSON.stringify({ ...catalog, packages: [] });
      return repository.saveDocument({ ownerKey: catalogKey, name: CATALOG_NAME }, json);
    },

    async storePackage(catalogPackage: CatalogPackage, signal?: AbortSignal): Promise<void> {
      // A kill can have left the files of another package behind.
      await files.deletePath(STAGING_DIRECTORY);
      await airspaceSource.downloadPackage(catalogPackage, ARCHIVE_PATH, signal);
      indexLoader.setValue(catalogPackage.md5, await importArchive(catalogPackage.md5));
    },

    /** Deletes what `cells` do not refer to, such as the remains of an interrupted download. */
    async deleteUnreferenced(cells: readonly StoredCell[]): Promise<void> {
      const ownerKeys = new Set(cells.flatMap((cell) => [cell.catalogKey, cell.packageMd5]));
      await files.deletePath(STAGING_DIRECTORY);
      await repository.deleteDocumentsExcept([...ownerKeys].filter((key) => key !== null));
    },
  };
}
