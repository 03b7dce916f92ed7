export const connections = {
    connections: {
        title: 'Connections',
        introTitle: 'Let an assistant fill your\u00A0inbox',
        introMessage:
            'With a token, an AI assistant can search and read your library, save and queue articles, and send an issue.',
        paused: 'Your assistants can’t connect without a subscription.',
        subscribe: 'Subscribe',
        assistants: 'Assistants',
        lastUsed: 'Last used: {{time}}',
        neverUsed: 'Not used yet',
    },
    server: { title: 'Server', mcpUrl: 'MCP server URL', serverUrl: 'REST API URL' },
    create: {
        open: 'Connect an assistant',
        label: 'Name',
        placeholder: 'Claude on my laptop',
        hint: 'So that you can tell your assistants apart later.',
        nameRequired: 'Give this assistant a name.',
        submit: 'Create token',
    },
    newToken: {
        title: 'Copy the token for {{name}}',
        message:
            'You see it only this once. Anyone who has it can read your library, so treat it like a password.',
        copyLabel: 'token',
    },
    revoke: {
        label: 'Revoke',
        accessibilityLabel: 'Revoke {{name}}',
        title: 'Revoke {{name}}?',
        message: 'It loses access at once. The articles it saved stay in your inbox.',
        confirm: 'Revoke access',
        revoked: 'Access revoked',
    },
    setup: {
        title: 'Set up',
        clients: {
            claudeCode: {
                name: 'Claude Code',
                summary: 'One terminal command',
                instruction: 'Run this in a terminal.',
            },
            claudeDesktop: {
                name: 'Claude Desktop',
                summary: 'Configuration file',
                instruction: 'Add this to claude_desktop_config.json, then restart Claude.',
            },
            cursor: {
                name: 'Cursor',
                summary: 'Configuration file',
                instruction: 'Add this to mcp.json.',
            },
            other: {
                name: 'Another assistant',
                summary: 'Any MCP client that takes a token',
                instruction:
                    'Add an MCP server with this address and header. Assistants that can’t send a header, such as ChatGPT, can’t connect.',
            },
        },
        placeholderHint: 'Replace {{placeholder}} with your token.',
        tokenIncluded: 'Your new token is already filled in.',
        copy: 'Copy configuration',
    },
} as const;
