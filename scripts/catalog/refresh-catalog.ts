import path from 'node:path';

import { refreshWordFiles } from './catalog-files';

refreshWordFiles(path.join(__dirname, '../../data'));
