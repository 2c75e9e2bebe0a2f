// TypeScript, Swift and Kotlin each spell out the shared files. This holds them to one spelling.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { findNodes } from './syntax.mjs';

const SWIFT = 'targets/widgets/_shared';
const KOTLIN = 'modules/surfaces/android/src/main/java/app/tend/surfaces';
/** Android plans in JavaScript, so it has no queue. */
const IOS_ONLY = ['WallTime', 'QueuedRequest', 'ReminderQueue'];

/** Names that are not fields, with the files that must all have them. */
const SHARED_NAMES = [
  [
    ['snapshot.json', 'inbox'],
    'services/surfaces/index.ts',
    `${SWIFT}/SharedFolder.swift`,
    `${KOTLIN}/SharedFolder.kt`,
  ],
  [['queue.json'], 'services/surfaces/index.ts', `${SWIFT}/SharedFolder.swift`],
  [['surfaces'], 'modules/surfaces/ios/SurfacesModule.swift', `${SWIFT}/SharedFolder.swift`],
  [
    ['TendSurfaces', 'onPress'],
    'services/surfaces/native.ts',
    'modules/surfaces/ios/SurfacesModule.swift',
    `${KOTLIN}/SurfacesModule.kt`,
  ],
  [
    ['TendResponse', 'TendRedraw', 'TendPressed'],
    'modules/surfaces/ios/SurfacesLaunch.swift',
    `${SWIFT}/SurfaceHost.swift`,
  ],
  [['confirm'], 'services/reminders/payload.ts', `${SWIFT}/SurfaceHost.swift`],
  [['check'], 'services/reminders/payload.ts', `${SWIFT}/Reminders.swift`],
  [['task', 'tally'], 'services/surfaces/parsePress.ts', `${SWIFT}/SurfaceHost.swift`],
  [['NextTask', 'Replan'], 'constants/widgets.ts', `${KOTLIN}/Surfaces.kt`],
];

const read = (file) => readFileSync(file, 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name);

/** Each object type's fields, with `?` after one that can be null. */
const typeScriptTypes = async (file) => {
  const { default: ts } = await import('typescript');
  const source = ts.createSourceFile(file, read(file), ts.ScriptTarget.Latest, true);
  const field = ({ name, type }) => `${name.getText()}${type.getText().endsWith('| null') ? '?' : ''}`;
  return Object.fromEntries(
    source.statements
      .filter((node) => ts.isTypeAliasDeclaration(node) && ts.isTypeLiteralNode(node.type))
      .map(({ name, type }) => [name.text, type.members.map(field)]),
  );
};

const nativeTypes = (language, file, property) =>
  Object.fromEntries(
    findNodes(language, read(file), { kind: 'class_declaration', regex: '^(struct|class) ' }).map(
      ({ text }) => [
        text.match(/^\w+ (\w+)/)[1],
        [...text.matchAll(property)].map(([, name, nullable]) => `${name}${nullable}`),
      ],
    ),
  );

const checkFields = async () => {
  const types = await typeScriptTypes('types/surfaces.ts');
  const swift = nativeTypes('swift', `${SWIFT}/Snapshot.swift`, /^ {2}let (\w+): [^?\n]+(\??)$/gm);
  assert.deepEqual(swift, types);

  // A Kotlin property counts only if it reads the key of its own name.
  const kotlin = nativeTypes('kotlin', `${KOTLIN}/Snapshot.kt`, /^ {2}val (\w+): [^?=]+(\??) = .*"\1"/gm);
  const shared = Object.entries(types).filter(([name]) => !IOS_ONLY.includes(name));
  assert.deepEqual(kotlin, Object.fromEntries(shared));

  const written = captures(read(`${KOTLIN}/SharedFolder.kt`), /\.put\("(\w+)"/g);
  assert.deepEqual(
    written,
    types.InboxPress.map((name) => name.replace('?', '')),
    'Kotlin writes other fields',
  );
};

const checkFunctions = async () => {
  const { NativeSurfaces } = await typeScriptTypes('services/surfaces/native.ts');
  const wanted = NativeSurfaces.map((name) => name.replace('?', '')).filter((name) => name !== 'addListener');
  for (const file of ['modules/surfaces/ios/SurfacesModule.swift', `${KOTLIN}/SurfacesModule.kt`])
    assert.deepEqual(captures(read(file), /Function\("(\w+)"\)/g), wanted, `${file} has other functions`);
};

export const checkContract = async () => {
  await checkFields();
  await checkFunctions();
  for (const [names, ...files] of SHARED_NAMES) {
    for (const file of files) {
      const strings = captures(read(file), /["']([\w.]+)["']/g);
      assert.deepEqual(
        names.filter((name) => !strings.includes(name)),
        [],
        `${file} lacks a shared name`,
      );
    }
  }
  console.log('TypeScript, Swift and Kotlin agree on the snapshot and the inbox.');
};
