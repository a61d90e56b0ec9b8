export const ASSISTANT = {
  messageLength: 500,
  messagesPerDay: 30,
  cardsPerReply: 5,
  messagesRemembered: 12,
} as const;

export const ASSISTANT_UNAVAILABLE = 'The assistant is unavailable, try again';
