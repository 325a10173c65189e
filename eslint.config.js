const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'tests/**', 'e2e/**'];
const UI_DIRECTORIES = ['components', 'features', 'hooks', 'navigation', 'shell', 'stores'].map(
    (name) => `./src/${name}`,
);

module.exports = defineConfig([
    globalIgnores([
        '**/dist',
        '**/.expo',
        '**/.output',
        '**/.wxt',
        'server',
        'reader/generated',
        'test-results',
        'src/services/api/schema.d.ts',
    ]),
    expoConfig,
    prettierConfig,
    {
        rules: {
            'import/order': [
                'error',
                {
                    groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
                    pathGroups: [{ pattern: '@{,reader,tests}/**', group: 'internal' }],
                    pathGroupsExcludedImportTypes: [],
                    'newlines-between': 'always',
                    alphabetize: { order: 'asc', caseInsensitive: true },
                },
            ],
            // TypeScript already checks imports, and these rules parse every imported package.
            'import/default': 'off',
            'import/export': 'off',
            'import/named': 'off',
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'import/no-unresolved': 'off',
        },
    },
    { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/consistent-type-imports': [
                'error',
                { fixStyle: 'inline-type-imports' },
            ],
            '@typescript-eslint/no-empty-object-type': [
                'error',
                { allowInterfaces: 'with-single-extends' },
            ],
            '@typescript-eslint/no-explicit-any': 'error',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-non-null-assertion': 'error',
            'no-nested-ternary': 'error',
            'no-restricted-globals': ['error', '__DEV__'],
            '@typescript-eslint/no-restricted-imports': [
                'error',
                ...['lucide-react-native', 'date-fns'].map((name) => ({
                    name,
                    allowTypeImports: true,
                    message: 'Import the module of one icon or function; the root bundles all.',
                })),
            ],
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        {
                            target: [
                                './src',
                                './reader',
                                './extension',
                                './App.tsx',
                                './index.ts',
                                './index.web.ts',
                            ],
                            from: ['./dev', './tests', './e2e'],
                            message: 'Production code must not import development or test code.',
                        },
                        {
                            target: ['./src/services', './src/platform'],
                            from: UI_DIRECTORIES,
                            message: 'Imports point from screens to hooks to services to platform.',
                        },
                        {
                            target: [...UI_DIRECTORIES, './src/services'],
                            from: ['./src/platform/native', './src/platform/web'],
                            message: 'Only entry points import adapters; call useAdapters().',
                        },
                        {
                            target: ['./src/components', './src/hooks', './src/stores'],
                            from: './src/features',
                            message: 'Shared code must not import a feature.',
                        },
                    ],
                },
            ],
        },
    },
]);
