// Stands in for CSS imports, which Jest does not compile.
export {};
