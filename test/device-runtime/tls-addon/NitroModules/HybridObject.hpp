#pragma once

#include "JSIConverter.hpp"
#include <functional>
#include <map>

namespace margelo::nitro {

using Method = std::function<napi_value(napi_env, napi_value* arguments)>;

// Binds methods that take nothing or one ArrayBuffer.
struct Prototype {
  void* instance = nullptr;
  std::map<std::string, Method> methods;

  template <typename Class, typename Result>
  void registerHybridMethod(const char* name, Result (Class::*method)()) {
    methods[name] = [this, method](napi_env env, napi_value*) {
      napi_value result;
      convertToJs(env, (static_cast<Class*>(instance)->*method)(), &result);
      return result;
    };
  }

  template <typename Class>
  void registerHybridMethod(const char* name, void (Class::*method)(const std::shared_ptr<ArrayBuffer>&)) {
    methods[name] = [this, method](napi_env env, napi_value* arguments) -> napi_value {
      (static_cast<Class*>(instance)->*method)(readArrayBuffer(env, arguments[0]));
      return nullptr;
    };
  }
};

class HybridObject {
 public:
  explicit HybridObject(const char*) {}
  virtual ~HybridObject() = default;

  std::map<std::string, Method>& loadMethods() {
    loadHybridMethods();
    return prototype_.methods;
  }

 protected:
  virtual void loadHybridMethods() {}

  void registerHybrids(void* instance, void (*registerMethods)(Prototype&)) {
    prototype_.instance = instance;
    registerMethods(prototype_);
  }

 private:
  Prototype prototype_;
};

} // namespace margelo::nitro
