from google.protobuf.internal import containers as _containers
from google.protobuf.internal import enum_type_wrapper as _enum_type_wrapper
from google.protobuf import descriptor as _descriptor
from google.protobuf import message as _message
from collections.abc import Mapping as _Mapping
from typing import ClassVar as _ClassVar, Optional as _Optional, Union as _Union

DESCRIPTOR: _descriptor.FileDescriptor

class StreamMessage(_message.Message):
    __slots__ = ("kind", "updates")
    class Kind(int, metaclass=_enum_type_wrapper.EnumTypeWrapper):
        __slots__ = ()
        SNAPSHOT: _ClassVar[StreamMessage.Kind]
        UPDATE: _ClassVar[StreamMessage.Kind]
        MARKET_STATUS: _ClassVar[StreamMessage.Kind]
    SNAPSHOT: StreamMessage.Kind
    UPDATE: StreamMessage.Kind
    MARKET_STATUS: StreamMessage.Kind
    class UpdatesEntry(_message.Message):
        __slots__ = ("key", "value")
        KEY_FIELD_NUMBER: _ClassVar[int]
        VALUE_FIELD_NUMBER: _ClassVar[int]
        key: str
        value: InstrumentUpdate
        def __init__(self, key: _Optional[str] = ..., value: _Optional[_Union[InstrumentUpdate, _Mapping]] = ...) -> None: ...
    KIND_FIELD_NUMBER: _ClassVar[int]
    UPDATES_FIELD_NUMBER: _ClassVar[int]
    kind: StreamMessage.Kind
    updates: _containers.MessageMap[str, InstrumentUpdate]
    def __init__(self, kind: _Optional[_Union[StreamMessage.Kind, str]] = ..., updates: _Optional[_Mapping[str, InstrumentUpdate]] = ...) -> None: ...

class InstrumentUpdate(_message.Message):
    __slots__ = ("last_trade", "full")
    LAST_TRADE_FIELD_NUMBER: _ClassVar[int]
    FULL_FIELD_NUMBER: _ClassVar[int]
    last_trade: LastTrade
    full: FullUpdate
    def __init__(self, last_trade: _Optional[_Union[LastTrade, _Mapping]] = ..., full: _Optional[_Union[FullUpdate, _Mapping]] = ...) -> None: ...

class FullUpdate(_message.Message):
    __slots__ = ("market",)
    MARKET_FIELD_NUMBER: _ClassVar[int]
    market: MarketUpdate
    def __init__(self, market: _Optional[_Union[MarketUpdate, _Mapping]] = ...) -> None: ...

class MarketUpdate(_message.Message):
    __slots__ = ("last_trade", "cumulative_volume")
    LAST_TRADE_FIELD_NUMBER: _ClassVar[int]
    CUMULATIVE_VOLUME_FIELD_NUMBER: _ClassVar[int]
    last_trade: LastTrade
    cumulative_volume: int
    def __init__(self, last_trade: _Optional[_Union[LastTrade, _Mapping]] = ..., cumulative_volume: _Optional[int] = ...) -> None: ...

class LastTrade(_message.Message):
    __slots__ = ("price", "timestamp_ms", "previous_close")
    PRICE_FIELD_NUMBER: _ClassVar[int]
    TIMESTAMP_MS_FIELD_NUMBER: _ClassVar[int]
    PREVIOUS_CLOSE_FIELD_NUMBER: _ClassVar[int]
    price: float
    timestamp_ms: int
    previous_close: float
    def __init__(self, price: _Optional[float] = ..., timestamp_ms: _Optional[int] = ..., previous_close: _Optional[float] = ...) -> None: ...
