import { originValidation, toNodeHandler } from '@modelcontextprotocol/node';
import { createMcpHandler, McpServer } from '@modelcontextprotocol/server';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { defineRoute, type Route } from '../http/defineRoute.js';
import type { ToolCaller } from './defineTool.js';
import { issueTools } from './issueTools.js';
import { itemTools } from './itemTools.js';

export const MCP_PATH = '/mcp';

const INSTRUCTIONS =
    "Inkfold is the reader's inbox of saved articles, newsletters and feeds. It typesets queued items as a magazine issue for their e-reader. To send an issue: find or add items, queue them, check list_queue, then call build_issue.";

/** Refuses a JSON-RPC batch, whose many calls would count as one against the rate limit. */
const singleMessageSchema = z.looseObject({});

function createMcpServer(caller: ToolCaller): McpServer {
    const server = new McpServer(
        { name: 'inkfold', title: 'Inkfold', version: '1.1.0' },
        { instructions: INSTRUCTIONS, capabilities: { tools: { listChanged: false } } },
    );
    for (const registerTool of [...itemTools, ...issueTools]) registerTool(server, caller);
    return server;
}

/** Keeps no state between requests, so any server process can answer any of them. */
async function handleMcpRequest({
    context,
    userId,
    request,
    response,
}: ToolCaller & { request: Request; response: Response }): Promise<void> {
    const validateOrigin = originValidation([new URL(context.config.publicUrl).hostname]);
    if (!validateOrigin(request, response)) return;

    const handler = createMcpHandler(() => createMcpServer({ context, userId }));
    await toNodeHandler(handler)(request, response, request.body);
}

export const mcpRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'sendMcpMessage',
            summary: 'Send a Model Context Protocol message over Streamable HTTP',
            method: 'post',
            path: MCP_PATH,
            access: 'assistant',
            body: singleMessageSchema,
            responseMediaType: '*/*',
        },
        handleMcpRequest,
    ),
    defineRoute(
        {
            operationId: 'openMcpStream',
            summary: 'Tell an MCP client, with status 405, that there is no notification stream',
            method: 'get',
            path: MCP_PATH,
            access: 'assistant',
            responseMediaType: '*/*',
            successStatuses: [405],
        },
        handleMcpRequest,
    ),
];
