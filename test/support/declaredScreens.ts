import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createSourceFile, isInterfaceDeclaration, type Node, ScriptTarget } from 'typescript';

import { ROOT } from '@/dev/stack/folders';

function screensIn(file: string): string[] {
  const source = createSourceFile(file, readFileSync(file, 'utf8'), ScriptTarget.Latest);
  const search = (node: Node): string[] | undefined =>
    isInterfaceDeclaration(node) && node.name.text === 'RootParamList'
      ? node.members.map(({ name }) => name!.getText(source))
      : node.forEachChild(search);
  const screens = search(source);
  if (!screens) throw new Error(`${file} declares no RootParamList.`);
  return screens;
}

export function declaredScreens(): string[] {
  const folder = path.join(ROOT, 'types/screens');
  return ['../navigation.d.ts', ...readdirSync(folder)].flatMap((name) =>
    screensIn(path.join(folder, name)),
  );
}
