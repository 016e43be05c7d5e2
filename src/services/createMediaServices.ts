import type { MemberRecords } from '../store/memberRecords/createMemberRecords';
import type { SessionStore } from '../store/sessionStore';
import type { CoreServices } from './createCoreServices';
import {
  createDownloadManager,
  type DownloadManager,
} from './downloads/createDownloadManager';
import { setUpDownloadSync } from './downloads/setUpDownloadSync';
import { setUpTextPackDownload } from './downloads/setUpTextPackDownload';
import {
  createSeriesFollower,
  type SeriesFollower,
} from './lessons/createSeriesFollower';
import { createPlayer, type Player } from './player/createPlayer';
import { createRecitation, type Recitation } from './player/createRecitation';
import { setUpQueueSync } from './player/setUpQueueSync';
import { stopPlayerOnUserChange } from './player/stopPlayerOnUserChange';
import { createTrackCatalog } from './tracks/createTrackCatalog';

interface MediaServices {
  downloads: DownloadManager;
  player: Player;
  recitation: Recitation;
  seriesFollower: SeriesFollower;
}

export function createMediaServices(
  core: CoreServices,
  memberRecords: MemberRecords,
  sessionStore: SessionStore,
): MediaServices {
  const downloads = createDownloadManager(core);
  const catalog = createTrackCatalog(core, downloads);
  setUpDownloadSync(core, catalog, downloads);
  setUpTextPackDownload(core, catalog, downloads);

  const dependencies = { core, catalog, downloads, memberRecords };
  const seriesFollower = createSeriesFollower(dependencies);
  const player = createPlayer(dependencies);
  setUpQueueSync(core, catalog, player);
  stopPlayerOnUserChange(player, sessionStore);

  const recitation = createRecitation(core, downloads, player);
  return { downloads, player, recitation, seriesFollower };
}
