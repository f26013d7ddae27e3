import { registerRootComponent } from 'expo';

import './benchmarkHooks';
import { PreviewPage } from './PreviewPage';
import { installOfflineDecoder } from './standIns/offlineDecoder';

installOfflineDecoder();
registerRootComponent(PreviewPage);
