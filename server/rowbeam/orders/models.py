from enum import StrEnum, auto


class OrderStatus(StrEnum):
    CREATED = auto()
    PAID = auto()
    FAILED = auto()
    REFUNDED = auto()


class Store(StrEnum):
    APPLE = auto()
    GOOGLE = auto()
