// Metro resolves here the Node modules that mysql2 and ssh2 import but never call with our options.
export {};
