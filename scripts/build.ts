/** Builds the production bundles: Android and iOS in dist/native, and the web app in dist/web. */
import { assertNoDevSources, exportBundles, writeServiceWorker } from './bundles';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
    console.error(
        'Set EXPO_PUBLIC_API_URL to the address of the server, such as https://api.example.com',
    );
    process.exit(1);
}

const options = { projectDirectory: '.', apiUrl };
exportBundles({
    ...options,
    platforms: ['web'],
    outputDirectory: 'dist/web',
    extraArguments: ['--source-maps'],
});
// The Hermes compiler has no binary for Linux on Arm.
const bytecodeArguments =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
exportBundles({
    ...options,
    platforms: ['android', 'ios'],
    outputDirectory: 'dist/native',
    extraArguments: ['--source-maps', ...bytecodeArguments],
});

assertNoDevSources('dist/web');
assertNoDevSources('dist/native');
void writeServiceWorker('dist/web');
