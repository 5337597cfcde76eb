import { StorageWriteError } from '@/services/storage/storage';
import {
  addItem,
  createContent,
  getDraftActions,
  getProjects,
} from '@/stores/testing/projectSteps';

import type { SimulatedDevice } from './simulatedDevice';
import type { World } from './world';

/** Few enough that the devices often change the same project. */
const ACTIVE_PROJECT_COUNT = 2;

/**
 * Mostly picks one of the projects with the highest versions. Ties are sorted by content, since
 * the ids of the server's conflict copies do not follow the seed.
 */
function pickProject({ random }: World, device: SimulatedDevice) {
  const getKey = ({ content }) => content.items.map((item) => item.id).join() + content.name;
  const projects = getProjects(device).toSorted(
    (left, right) =>
      right.revision.version - left.revision.version || getKey(left).localeCompare(getKey(right)),
  );
  const activeProjects = projects.slice(0, ACTIVE_PROJECT_COUNT);
  return random.pickItem(random.drawInteger(5) === 0 ? projects : activeProjects);
}

/** Returns false if `action` told the maker that it could not write. */
async function confirmWrite(action: Promise<unknown>): Promise<boolean> {
  try {
    await action;
    return true;
  } catch (error) {
    if (error instanceof StorageWriteError) return false;
    throw error;
  }
}

function editDraft(world: World, device: SimulatedDevice, projectId: string) {
  getDraftActions(device, projectId).edit(addItem(`item-${world.countEvent('edits')}`));
}

async function saveDraft(world: World, device: SimulatedDevice, projectId: string) {
  const { base, content } = device.account.drafts.getState().drafts[projectId];
  const { projectsById } = device.account.projects.getState();
  if (!(await confirmWrite(getDraftActions(device, projectId).save()))) return;
  world.oracle.recordSave(content);
  world.countEvent('saves');
  if (base?.revisionId !== projectsById[projectId]?.revision.revisionId) {
    world.countEvent('stale draft saves');
  }
  for (const copy of getProjects(device)) {
    if (copy.conflictSourceId !== projectId || copy.id in projectsById) continue;
    world.oracle.checkConflictCopy(projectId, copy.content, content);
    world.countEvent('local conflict copies');
  }
}

export async function createProject(world: World, device: SimulatedDevice) {
  const content = createContent(`project-${world.countEvent('projects')}`, []);
  const projectId = device.account.drafts.getState().createDraft(content);
  editDraft(world, device, projectId);
  await saveDraft(world, device, projectId);
}

export async function editAndSave(world: World, device: SimulatedDevice) {
  const project = pickProject(world, device);
  if (!project) return createProject(world, device);
  editDraft(world, device, project.id);
  await saveDraft(world, device, project.id);
}

export function editWithoutSaving(world: World, device: SimulatedDevice) {
  const project = pickProject(world, device);
  if (project) editDraft(world, device, project.id);
}

export async function saveOldDraft(world: World, device: SimulatedDevice) {
  const { editedDrafts } = device.account.drafts.getState();
  const projectId = world.random.pickItem(Object.keys(editedDrafts));
  if (projectId) await saveDraft(world, device, projectId);
}

export async function renameProject(world: World, device: SimulatedDevice) {
  const project = pickProject(world, device);
  if (!project) return;
  const name = `name-${world.countEvent('renames')}`;
  if (await confirmWrite(device.account.projectActions.renameProject(project.id, name))) {
    world.oracle.recordRename(project.content, name);
  }
}

export async function deleteProject(world: World, device: SimulatedDevice) {
  const project = pickProject(world, device);
  if (project && (await confirmWrite(device.account.projectActions.deleteProject(project.id)))) {
    world.oracle.recordDeletion(project.id, project.content);
    world.countEvent('deletions');
  }
}

/** Not awaited, because it ends only when later events have settled its request. */
export function duplicateProject(world: World, device: SimulatedDevice) {
  const project = pickProject(world, device);
  if (!project) return;
  void confirmWrite(device.account.projectActions.duplicateProject(project.id));
  world.countEvent('duplicates');
}
