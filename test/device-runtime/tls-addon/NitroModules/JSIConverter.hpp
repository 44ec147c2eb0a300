#pragma once

#include "ArrayBuffer.hpp"
#include <algorithm>
#include <node_api.h>
#include <string>

namespace margelo::nitro {

inline void convertToJs(napi_env env, bool value, napi_value* result) {
  napi_get_boolean(env, value, result);
}

inline void convertToJs(napi_env env, double value, napi_value* result) {
  napi_create_double(env, value, result);
}

inline void convertToJs(napi_env env, const std::shared_ptr<ArrayBuffer>& value, napi_value* result) {
  void* data;
  napi_create_arraybuffer(env, value->size(), &data, result);
  std::copy(value->begin(), value->end(), static_cast<uint8_t*>(data));
}

inline std::shared_ptr<ArrayBuffer> readArrayBuffer(napi_env env, napi_value value) {
  void* data = nullptr;
  size_t size = 0;
  napi_get_arraybuffer_info(env, value, &data, &size);
  auto* bytes = static_cast<uint8_t*>(data);
  return ArrayBuffer::move({bytes, bytes + size});
}

inline std::string readString(napi_env env, napi_value value) {
  size_t size = 0;
  napi_get_value_string_utf8(env, value, nullptr, 0, &size);
  std::string text(size, '\0');
  napi_get_value_string_utf8(env, value, text.data(), size + 1, nullptr);
  return text;
}

} // namespace margelo::nitro
