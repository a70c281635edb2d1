interface AssistantReplyActionsProps {
  /** The id of the assistant's stored reply, for a report. */
  messageId: string;
  /** The member's question, when the reply cites no lesson and a group could answer it. */
  unansweredQuestion: string | null;
}

export function AssistantReplyActions(_props: AssistantReplyActionsProps) {
  return null;
}
