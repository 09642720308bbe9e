import { runExpo } from './expo-cli';

await runExpo(['export', '--platform', 'web', '--output-dir', 'dist']);
