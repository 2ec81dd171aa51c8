import {fileURLToPath} from 'node:url';

// Libraries ship their browser code as .web.js files. We have none of our own.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

// The page asks where the API is, so one build serves every test's own server.
function tellApiAddress(apiUrl) {
  const serve = ({middlewares}) => {
    middlewares.use('/api-address', (req, res) => res.end(apiUrl));
  };
  return {
    name: 'api-address',
    configureServer: serve,
    configurePreviewServer: serve,
  };
}

export function viteConfig({apiUrl, port, outDir}) {
  const address = {host: '127.0.0.1', port, strictPort: true};
  return {
    configFile: false,
    logLevel: 'error',
    root: fileURLToPath(new URL('.', import.meta.url)),
    plugins: [tellApiAddress(apiUrl)],
    define: {__DEV__: String(!outDir), global: 'globalThis'},
    resolve: {alias: {'react-native': 'react-native-web'}, extensions},
    optimizeDeps: {
      rolldownOptions: {resolve: {extensions}, moduleTypes: {'.js': 'jsx'}},
    },
    build: {
      outDir,
      emptyOutDir: true,
      minify: false,
      rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
    },
    server: {...address, watch: {ignored: ['**/.data/**']}},
    preview: address,
  };
}
