from http import HTTPStatus

from sitwith.core.errors import AppError


class StoreNotConfiguredError(AppError):
    code = "store_not_configured"
    status_code = HTTPStatus.FORBIDDEN


class StoreUnavailableError(AppError):
    code = "store_unavailable"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class InvalidPurchaseError(AppError):
    code = "purchase_invalid"


class InactivePurchaseError(AppError):
    code = "purchase_inactive"
    status_code = HTTPStatus.CONFLICT


class PendingPurchaseError(AppError):
    code = "purchase_pending"
    status_code = HTTPStatus.CONFLICT


class PurchaseOwnershipError(AppError):
    code = "purchase_belongs_to_another_account"
    status_code = HTTPStatus.CONFLICT
