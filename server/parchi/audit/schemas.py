from enum import StrEnum


class AuditAction(StrEnum):
    LINE_CANCELLED = "lineCancelled"
    DISCOUNT_APPLIED = "discountApplied"
    BILL_VOIDED = "billVoided"
    BILL_REOPENED = "billReopened"
    BILL_REPRINTED = "billReprinted"
    BILL_WRITTEN_OFF = "billWrittenOff"
    PAYMENT_CORRECTED = "paymentCorrected"
    PRICE_CHANGED = "priceChanged"
    ROLE_CHANGED = "roleChanged"
