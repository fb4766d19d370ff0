import { type BroadcastService, createBroadcastService } from '../broadcast/createBroadcastService';
import { createForwardingService, type ForwardingService } from '../broadcast/createForwardingService';
import type { DisplayService } from '../createDisplayService';
import type { InboxService } from '../inbox/InboxService';
import type { ReplyLog } from '../replies/createReplyLog';
import { createReplyService, type ReplyService } from '../replies/createReplyService';
import { createIncidentService, type IncidentDependencies } from './createIncidentService';
import type { IncidentService } from './IncidentService';

export interface IncidentServices {
  broadcast: BroadcastService;
  forwarding: ForwardingService;
  incident: IncidentService;
  replies: ReplyService;
}

interface Dependencies extends IncidentDependencies {
  display: DisplayService;
  inbox: InboxService;
  replyLog: ReplyLog;
}

/** Creates the incident service and the services that put the user's packets into the mesh. */
export function createIncidentServices(dependencies: Dependencies): IncidentServices {
  const incident = createIncidentService(dependencies);
  return {
    broadcast: createBroadcastService({ ...dependencies, incident }),
    forwarding: createForwardingService(dependencies),
    incident,
    replies: createReplyService({ ...dependencies, incident }),
  };
}
