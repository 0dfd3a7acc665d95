/** Copies of the values in server/parchi/limits.py. A test keeps them equal. */

export const MAX_NAME_LENGTH = 80
export const MAX_LABEL_LENGTH = 24
export const MAX_NOTE_LENGTH = 200
export const MAX_PARAGRAPH_LENGTH = 300
export const MAX_QTY = 999
export const MAX_OPTIONS_PER_GROUP = 50
export const MAX_OPTION_GROUPS_PER_ITEM = 10
export const MAX_PAYMENTS_PER_BILL = 50
export const MAX_TABLES_PER_OUTLET = 500
export const MAX_PRICE = "999999.99"
