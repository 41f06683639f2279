/** The generators use `import.meta`, so the specs, which run as CommonJS, load them dynamically. */
export function loadDocumentFixtures(): Promise<
  typeof import('../../server/dev/fixtures/index.ts')
> {
  return import('../../server/dev/fixtures/index.ts');
}
