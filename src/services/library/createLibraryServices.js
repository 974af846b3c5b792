import { createChanges } from '../createChanges';
import { createConnectivity } from '../createConnectivity';
import { createDatabase } from '../database/createDatabase';
import { createFileImporter } from '../import/createFileImporter';
import { createImportReconciler } from '../import/createImportReconciler';
import { createImportService } from '../import/createImportService';
import { createImportStore } from '../import/createImportStore';
import { createMediaAccess } from '../media/createMediaAccess';
import { createSettingsService } from '../settings/createSettingsService';
import { createSourceAccess } from '../sources/createSourceAccess';
import { createViewingService } from '../viewing/createViewingService';
import { createCatalog } from './createCatalog';
import { createDeletion } from './createDeletion';
import { createFileLinker } from './createFileLinker';
import { createTitleCards } from './createTitleCards';
import { createTitleDetails } from './createTitleDetails';
import { createTitleLinker } from './createTitleLinker';
import { createTitleLists } from './createTitleLists';
import { createTitleSummaries } from './createTitleSummaries';

/** The library and what it stands on. Every other feature builds on these services. */
export function createLibraryServices(adapters) {
  const changes = createChanges();
  const database = createDatabase(adapters);
  const settings = createSettingsService({ database });
  const connectivity = createConnectivity({ ...adapters, changes });
  const base = { ...adapters, changes, database, settings, connectivity };

  const sourceAccess = createSourceAccess(base);
  const titleSummaries = createTitleSummaries(base);
  const titleCards = createTitleCards(base);
  const titleLinker = createTitleLinker(base);
  const importStore = createImportStore(base);
  const catalog = createCatalog({
    ...base,
    importStore,
    titleSummaries,
    fileLinker: createFileLinker({ ...base, titleLinker }),
  });
  const fileImporter = createFileImporter({ ...base, importStore, catalog });

  return {
    changes,
    database,
    settings,
    connectivity,
    sourceAccess,
    titleSummaries,
    titleCards,
    titleLinker,
    importStore,
    catalog,
    mediaAccess: createMediaAccess({ ...base, sourceAccess }),
    viewing: createViewingService({ ...base, titleSummaries }),
    importer: createImportService({
      ...base,
      importStore,
      fileImporter,
      importReconciler: createImportReconciler({ ...base, importStore, catalog, fileImporter }),
    }),
    library: {
      ...createTitleLists({ database, titleCards }),
      ...createTitleDetails({ database, titleCards, titleSummaries }),
      ...createDeletion({ ...base, importStore, titleSummaries }),
    },
  };
}
