import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { EMPTY_GLANCE_PAYLOAD } from '../src/contracts/glancePayload';

registerDynamicLanguage({ swift });

const SWIFT_FILES = readdirSync(__dirname, { recursive: true }).filter((name) => name.endsWith('.swift'));
const JSON_TYPES_BY_SWIFT_TYPE = { Int: 'number', Double: 'number', String: 'string', Bool: 'boolean' };

function parseSwiftFile(relativePath) {
  return parse('swift', readFileSync(path.join(__dirname, relativePath), 'utf8')).root();
}

it.each(SWIFT_FILES)('%s has no syntax error', (relativePath) => {
  expect(
    parseSwiftFile(relativePath)
      .findAll({ rule: { kind: 'ERROR' } })
      .map((node) => node.text()),
  ).toEqual([]);
});

describe('the Swift GlancePayload', () => {
  const root = parseSwiftFile('targets/_shared/GlancePayload.swift');

  it('has the fields and types of the TypeScript payload', () => {
    const properties = root.find({ rule: { kind: 'class_body' } }).findAll({ rule: { kind: 'property_declaration' } });
    const swiftFields = properties
      .map((node) => /^let (\w+): (.+)$/.exec(node.text()))
      .map(([, name, type]) => [name, JSON_TYPES_BY_SWIFT_TYPE[type]]);

    expect(swiftFields).toEqual(Object.entries(EMPTY_GLANCE_PAYLOAD).map(([name, value]) => [name, typeof value]));
  });

  it('supports the version that the app sends', () => {
    expect(root.text()).toContain(`supportedVersion = ${EMPTY_GLANCE_PAYLOAD.version}\n`);
  });
});
