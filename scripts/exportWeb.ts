import { parseArgs } from 'node:util';
import { exportWebApp } from './runExpo';

const { values: options } = parseArgs({ options: { dev: { type: 'boolean' } } });
exportWebApp(options.dev ? 'dev' : 'production');
