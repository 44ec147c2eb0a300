#include <HybridTlsClient.hpp>

using namespace margelo::nitro;

// Turns a C++ exception into a JavaScript one, as Nitro does.
static napi_value callMethod(napi_env env, napi_callback_info info) {
  napi_value arguments[2];
  size_t argumentCount = 2;
  void* method;
  napi_get_cb_info(env, info, &argumentCount, arguments, nullptr, &method);
  try {
    return (*static_cast<Method*>(method))(env, arguments);
  } catch (const std::exception& error) {
    napi_throw_error(env, nullptr, error.what());
    return nullptr;
  }
}

static void defineMethod(napi_env env, napi_value object, const std::string& name, Method* method) {
  napi_value function;
  napi_create_function(env, name.data(), name.size(), callMethod, method, &function);
  napi_set_named_property(env, object, name.c_str(), function);
}

static Method createTlsClient = [](napi_env env, napi_value* arguments) {
  HybridObject* client = new crypto::HybridTlsClient(readString(env, arguments[0]), readString(env, arguments[1]));
  auto deleteClient = [](napi_env, void* data, void*) { delete static_cast<HybridObject*>(data); };
  napi_value object;
  napi_create_object(env, &object);
  napi_wrap(env, object, client, deleteClient, nullptr, nullptr);
  for (auto& [name, method] : client->loadMethods()) {
    defineMethod(env, object, name, &method);
  }
  return object;
};

NAPI_MODULE_INIT() {
  defineMethod(env, exports, "createTlsClient", &createTlsClient);
  return exports;
}
