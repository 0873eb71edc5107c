export interface InboxServices {}
