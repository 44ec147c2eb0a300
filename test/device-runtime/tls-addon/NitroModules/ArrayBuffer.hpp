#pragma once

#include <cstdint>
#include <memory>
#include <vector>

namespace margelo::nitro {

struct ArrayBuffer : std::vector<uint8_t> {
  static std::shared_ptr<ArrayBuffer> move(std::vector<uint8_t>&& bytes) {
    return std::make_shared<ArrayBuffer>(ArrayBuffer{std::move(bytes)});
  }
};

} // namespace margelo::nitro
