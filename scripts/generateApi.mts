/** Writes server/openapi.json and the TypeScript types that are generated from it. */
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import openapiTS, { astToString } from 'openapi-typescript';
import ts from 'typescript';

const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

const document = execFileSync(
    'poetry',
    ['run', 'flask', '--app', 'dev.wsgi', 'openapi', '--indent', '2'],
    { cwd: 'server', encoding: 'utf8' },
);
const types = await openapiTS(document, {
    defaultNonNullable: false,
    transform: (schema) =>
        schema.format === 'binary' ? ts.factory.createTypeReferenceNode('Blob') : undefined,
});

// Forms validate against the same lengths as the server.
const { schemas } = JSON.parse(document).components;
const maxLengths = {
    title: schemas.ItemCreate.properties.title.maxLength,
    highlightText: schemas.HighlightCreate.properties.text.maxLength,
    note: schemas.HighlightCreate.properties.note.maxLength,
    tagName: schemas.TagCreate.properties.name.maxLength,
    tokenName: schemas.TokenCreate.properties.name.maxLength,
    aiInstructions: schemas.UserUpdate.properties.aiInstructions.maxLength,
    searchQuery: schemas.AskRequest.properties.question.maxLength,
};

writeFileSync('src/services/api/maxLengths.json', `${JSON.stringify(maxLengths, null, 4)}\n`);
writeFileSync('server/openapi.json', document);
writeFileSync('src/services/api/schema.d.ts', HEADER + astToString(types));
