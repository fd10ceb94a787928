import path from 'node:path';
import { getConfig } from 'expo/config';

export default getConfig(path.join(__dirname, '../../apps/mobile'), { skipPlugins: true }).exp;
