import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

export default defineConfig(
    { ignores: ['dist', '.data'] },
    eslint.configs.recommended,
    {
        files: ['**/*.ts'],
        extends: [typescriptEslint.configs.recommendedTypeChecked, typescriptEslint.configs.strict],
        languageOptions: {
            parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
        },
        rules: {
            curly: ['error', 'multi-line'],
            eqeqeq: 'error',
            'no-nested-ternary': 'error',
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/switch-exhaustiveness-check': [
                'error',
                { considerDefaultExhaustiveForUnions: true },
            ],
            '@typescript-eslint/no-unused-vars': [
                'error',
                { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
            ],
            // An implementation of an asynchronous interface may have nothing to await.
            '@typescript-eslint/require-await': 'off',
        },
    },
    {
        files: ['src/**/*.ts'],
        ignores: ['**/*.test.ts'],
        rules: { 'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**'] }] },
    },
    {
        // supertest types response bodies, and Vitest its asymmetric matchers, as `any`.
        files: ['**/*.test.ts', 'test/**/*.ts'],
        rules: {
            '@typescript-eslint/no-unsafe-argument': 'off',
            '@typescript-eslint/no-unsafe-assignment': 'off',
            '@typescript-eslint/no-unsafe-member-access': 'off',
            '@typescript-eslint/no-unsafe-return': 'off',
        },
    },
);
