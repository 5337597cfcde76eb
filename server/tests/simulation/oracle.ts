import type { ProjectContent } from '../../../core/types';

/**
 * Judges a run by content alone, without the revisions that the protocol relies on. Every edit
 * adds an item with a new id and every rename sets a new one-word name, so a project's content
 * shows which edits it builds on.
 */
export function createOracle() {
  const savedContents: ProjectContent[] = [];
  const deletions: { projectId: string; content: ProjectContent }[] = [];
  const previousNames = new Map<string, string>();
  const violations: string[] = [];

  /** Drops "(copy)" and "(conflict copy)". */
  const getBaseName = (content: ProjectContent) => content.name.split(' ')[0];

  function listEdits(content: ProjectContent): string[] {
    const edits = content.items.map((item) => item.id);
    for (let name = getBaseName(content); name; name = previousNames.get(name)) edits.push(name);
    return edits;
  }

  function hasAllEdits(content: ProjectContent, other: ProjectContent): boolean {
    const edits = listEdits(content);
    return listEdits(other).every((edit) => edits.includes(edit));
  }

  /** `saved` must be part of one of `projects`, or of a project that its maker deleted. */
  function checkContentKept(saved: ProjectContent, projects: ProjectContent[]) {
    const contents = [...projects, ...deletions.map(({ content }) => content)];
    if (!contents.some((content) => hasAllEdits(content, saved))) {
      violations.push(`lost edit: ${listEdits(saved)}`);
    }
  }

  return {
    violations,

    recordSave: (content: ProjectContent) => savedContents.push(content),

    recordRename(content: ProjectContent, name: string) {
      previousNames.set(name, getBaseName(content));
      savedContents.push({ ...content, name });
    },

    /** `content` is what the maker saw, and so chose to give up. */
    recordDeletion: (projectId: string, content: ProjectContent) =>
      deletions.push({ projectId, content }),

    /** A copy is spurious if the winner has all of its edits. `winner` is null for a deletion. */
    checkConflictCopy(sourceId: string, copy: ProjectContent, winner: ProjectContent | null) {
      const candidates = winner
        ? [winner]
        : deletions.filter(({ projectId }) => projectId === sourceId).map(({ content }) => content);
      if (candidates.every((content) => hasAllEdits(content, copy))) {
        violations.push(`spurious copy: ${listEdits(copy)}`);
      }
    },

    checkContentKept,

    checkFinalProjects(projects: ProjectContent[]) {
      for (const saved of savedContents) checkContentKept(saved, projects);
    },
  };
}
