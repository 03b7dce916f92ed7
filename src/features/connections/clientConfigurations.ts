export const ASSISTANT_CLIENTS = ['claudeCode', 'claudeDesktop', 'cursor', 'other'] as const;

export type AssistantClient = (typeof ASSISTANT_CLIENTS)[number];

export const TOKEN_PLACEHOLDER = 'YOUR_TOKEN';

function formatServerFile(server: object): string {
    return JSON.stringify({ mcpServers: { inkfold: server } }, null, 2);
}

/** Returns the text that connects `client` to `mcpUrl`, as documented in docs/assistants.md. */
export function createClientConfiguration(
    client: AssistantClient,
    mcpUrl: string,
    token: string,
): string {
    const authorization = `Bearer ${token}`;

    switch (client) {
        case 'claudeCode':
            return `claude mcp add --transport http inkfold ${mcpUrl} --header "Authorization: ${authorization}"`;
        case 'claudeDesktop':
            return formatServerFile({
                command: 'npx',
                // mcp-remote expands the variable; a space inside `args` breaks on Windows.
                args: ['mcp-remote', mcpUrl, '--header', 'Authorization:${AUTHORIZATION}'],
                env: { AUTHORIZATION: authorization },
            });
        case 'cursor':
            return formatServerFile({ url: mcpUrl, headers: { Authorization: authorization } });
        case 'other':
            return `${mcpUrl}\nAuthorization: ${authorization}`;
    }
}
