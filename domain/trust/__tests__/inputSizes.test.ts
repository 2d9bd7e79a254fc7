import { z } from 'zod';

import { CALLABLE_INPUTS } from '../../callables';

/** A refinement limits these, which a JSON schema cannot show. */
const BOUNDED_IN_CODE = ['saveListing.properties.currency', 'saveArea.properties.name'];

/** The paths of the texts and lists in a JSON schema that can be of any length. */
function unbounded(schema: unknown, path: string): string[] {
  if (typeof schema !== 'object' || schema === null) return [];
  const node = schema as z.core.JSONSchema.BaseSchema;
  const hasEnd =
    ['maxLength', 'maxItems', 'prefixItems', 'enum', 'const'].some((limit) => limit in node) ||
    (node.pattern !== undefined && !/[*+]|,}/.test(node.pattern));
  const own = (node.type === 'string' || node.type === 'array') && !hasEnd ? [path] : [];
  return [
    ...own,
    ...Object.entries(node).flatMap(([key, part]) => unbounded(part, `${path}.${key}`)),
  ];
}

const unboundedIn = (input: z.ZodType, name: string) =>
  unbounded(z.toJSONSchema(input, { io: 'input' }), name);

test("every text and list in every callable's input has a longest size", () => {
  expect(
    Object.entries(CALLABLE_INPUTS).flatMap(([name, input]) => unboundedIn(input, name)),
  ).toEqual(BOUNDED_IN_CODE);
});

test('the check finds those that have none', () => {
  const open = z.object({ tags: z.array(z.string().regex(/^a+$/)) });
  expect(unboundedIn(open, 'open')).toEqual(['open.properties.tags', 'open.properties.tags.items']);
});
