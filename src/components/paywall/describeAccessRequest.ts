import { FREE_MONTHLY_LIMITS, type AccessRequest } from '@core/access';

/** The Paywall's heading, and why it opened. */
export function describeAccessRequest(request: AccessRequest): { title: string; reason: string } {
  switch (request.kind) {
    case 'usePlan':
      return { title: 'Unlock every plan', reason: `“${request.name}” is a Pro plan.` };
    case 'openTool':
      return { title: 'Unlock every tool', reason: `“${request.name}” is a Pro tool.` };
    case 'saveProject':
      return request.content.kind === 'build'
        ? { title: 'Keep your rooms', reason: 'Saving or copying a room needs Pro.' }
        : { title: 'Keep this design', reason: 'It is made from a Pro plan.' };
    case 'editProject':
      return { title: 'Pick up where you left off', reason: 'Editing this project needs Pro.' };
    case 'paramEdit':
      return {
        title: 'Keep adjusting',
        reason: `You've used this month's ${FREE_MONTHLY_LIMITS.paramEdit} free edits.`,
      };
    case 'optimizeRun':
      return {
        title: 'Keep saving sheets',
        reason: `You've used this month's ${FREE_MONTHLY_LIMITS.optimizeRun} free runs.`,
      };
    case 'importProject':
      return { title: 'Bring your projects in', reason: 'Importing a project file needs Pro.' };
    case 'upgrade':
      return { title: 'Take on the whole job', reason: 'From one cabinet to a fitted kitchen.' };
  }
}
