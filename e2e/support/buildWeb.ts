/** Exports the dev and production web builds with the API address of the tests. */
import { BUNDLED_API_URL } from './environment';
import { exportBundles, writeServiceWorker } from '../../scripts/bundles';

const options = { platforms: ['web'], apiUrl: BUNDLED_API_URL };

exportBundles({ ...options, projectDirectory: 'dev', outputDirectory: 'dist' });
exportBundles({ ...options, projectDirectory: '.', outputDirectory: 'dist/e2e' });
void writeServiceWorker('dist/e2e');
