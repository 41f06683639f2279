export const MAX_FILE_SIZE_MB = 20;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;
export const MAX_PAGE_COUNT = 30;
export const MAX_BATCH_SHOT_COUNT = 50;
export const MAX_ATTACHMENT_COUNT = 20;
/** Also bounds an exported selection, whose identifiers must fit in a URL of 8 KB. */
export const MAX_BULK_DOCUMENT_COUNT = 200;

export const MAX_NAME_LENGTH = 80;
export const MAX_TEXT_FIELD_LENGTH = 200;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_TAG_LENGTH = 40;
export const MAX_TAG_COUNT = 30;
export const MAX_LINE_ITEM_COUNT = 1000;
export const MAX_LINE_DESCRIPTION_LENGTH = 1000;
export const MAX_SEARCH_QUERY_LENGTH = 200;

export const MAX_CHAT_MESSAGE_LENGTH = 4000;
export const CHAT_IMAGE_TYPES = ['image/jpeg', 'image/png'];
