import { parseCommand, type CommandName, type SendRequest } from "@business-messaging/contract";
import type { Transaction } from "../db/transaction";
import type { Caller } from "../http/route";
import { createBatcher } from "../platform/batcher";
import { groupBy } from "../platform/collections";
import { Refusal } from "../platform/refusal";
import type { Roster } from "../roster/roster";
import type { Chat, ChatInbox, CommandHandler, Identity, Posted, SendOutcome, ThreadReplyHook } from "./chat";
import { checkBody, type Outgoing } from "./compose";
import type { ChatContext } from "./context";
import { isThreadId } from "./conversations";
import { postMessages } from "./posting";

/** One socket's sends, which are stored together or not at all. */
interface Run extends Identity {
  requests: readonly SendRequest[];
}

const sendsPerCommit = 500;

/** Routes a socket's sends: ordinary ones share a commit, while commands and replies to tickets each run alone. */
export function createSending(
  context: ChatContext,
): Pick<Chat & ChatInbox, "send" | "post" | "onCommand" | "beforeThreadReply" | "onThreadReply"> {
  const commands = new Map<CommandName, CommandHandler>();
  const threadPreludes: Parameters<Chat["beforeThreadReply"]>[0][] = [];
  const threadHooks: ThreadReplyHook[] = [];

  async function postRuns(tx: Transaction, runs: Run[]): Promise<SendOutcome[][]> {
    const outcomes = new Map<Run, SendOutcome[]>();
    for (const [orgId, own] of groupBy(runs, (run) => run.orgId)) {
      const roster = await context.rosters.current(orgId, tx);
      const sends = own.flatMap(({ userId, requests }) => requests.map((outgoing) => ({ userId, outgoing })));
      const posted = await postMessages(context, tx, roster, sends);
      let next = 0;
      for (const run of own) outcomes.set(run, posted.slice(next, (next += run.requests.length)));
    }
    return runs.map((run) => outcomes.get(run)!);
  }
  const commitTogether = createBatcher((runs: Run[]) => context.transact((tx) => postRuns(tx, runs)), {
    capacity: sendsPerCommit,
    weightOf: (run) => run.requests.length,
  });

  async function post(tx: Transaction, { user, roster }: Caller, outgoing: Outgoing): Promise<Posted> {
    const [outcome] = await postMessages(context, tx, roster, [{ userId: user.id, outgoing }]);
    if (outcome instanceof Refusal) throw outcome;
    return outcome!;
  }

  function callerIn(roster: Roster, userId: string): Caller {
    const user = roster.users.get(userId);
    if (!user?.active) throw new Refusal("signed_out");
    return { user, roster };
  }

  async function runAlone({ orgId, userId }: Identity, request: SendRequest): Promise<SendOutcome> {
    const command = parseCommand(request.body);
    if (command) {
      checkBody(request.body);
      const handler = commands.get(command.name);
      if (!handler) throw new Refusal("command_needs_app", { command: command.name });
      const { clientId, channelId } = request;
      const caller = callerIn(await context.rosters.current(orgId), userId);
      return handler(caller, { clientId, channelId, argument: command.argument.toWellFormed() });
    }
    return context.transact(async (tx) => {
      const sender = callerIn(await context.rosters.current(orgId, tx), userId);
      for (const prelude of threadPreludes) await prelude(tx, sender);
      const reply = await post(tx, sender, request);
      if (!reply.duplicate) for (const hook of threadHooks) await hook(tx, sender, reply);
      return reply;
    });
  }

  return {
    post,
    onCommand: (name, handler) => void commands.set(name, handler),
    beforeThreadReply: (hook) => void threadPreludes.push(hook),
    onThreadReply: (hook) => void threadHooks.push(hook),
    async send(sender, requests) {
      const end = requests.findIndex(({ body, channelId }) => isThreadId(channelId) || parseCommand(body));
      if (end !== 0)
        return commitTogether({ ...sender, requests: end < 0 ? requests : requests.slice(0, end) });
      try {
        return [await runAlone(sender, requests[0])];
      } catch (error) {
        if (error instanceof Refusal) return [error];
        throw error;
      }
    },
  };
}
