declare module 'xcode' {
  type ProjectObject = Record<string, unknown>;

  interface ParsedProject {
    /** Objects by class and identifier. Each also has a `<identifier>_comment` string entry. */
    hash: {project: {objects: Record<string, Record<string, ProjectObject | string>>}};
  }

  export const project: (filePath: string) => {parseSync(): ParsedProject};
}
