const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const restrictedPaths = [
    {
        name: 'lucide-react-native',
        allowTypeImports: true,
        message: 'Import lucide-react-native/icons/<name>: the index bundles every icon.',
    },
    { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmSheet or showToast.' },
    { name: '@shopify/flash-list', importNames: ['FlashList'], message: 'Use VirtualList.' },
];

module.exports = defineConfig(
    { ignores: ['server', 'ios', 'android', '**/dist', '**/.expo', '**/generated'] },
    expoConfig,
    { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    {
        files: ['**/*.ts', '**/*.tsx'],
        extends: [typescriptEslint.configs.strict],
        settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
        rules: {
            curly: ['error', 'multi-line'],
            eqeqeq: 'error',
            'no-nested-ternary': 'error',
            'import/no-cycle': ['error', { ignoreExternal: true }],
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-empty-object-type': [
                'error',
                { allowInterfaces: 'with-single-extends' },
            ],
            // TanStack Query types a mutation without variables as `void`.
            '@typescript-eslint/no-invalid-void-type': 'off',
            '@typescript-eslint/no-restricted-imports': ['error', { paths: restrictedPaths }],
            '@typescript-eslint/no-unused-vars': [
                'error',
                { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
            ],
        },
    },
    {
        files: ['index.ts', 'src/**/*.ts', 'src/**/*.tsx'],
        ignores: ['**/*.test.*'],
        rules: {
            'import/no-default-export': 'error',
            'no-restricted-syntax': [
                'error',
                {
                    selector: 'Property[key.name="queryKey"] > ArrayExpression > Literal',
                    message: 'Take the key from @/api/queryKeys.',
                },
            ],
            '@typescript-eslint/no-restricted-imports': [
                'error',
                { paths: restrictedPaths, patterns: ['**/dev/**', '@test/*'] },
            ],
        },
    },
    {
        files: ['src/components/VirtualList.tsx'],
        rules: { '@typescript-eslint/no-restricted-imports': 'off' },
    },
    {
        // Playwright requires `async ({}, use)` for a fixture without dependencies.
        files: ['e2e/**'],
        rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
    },
);
