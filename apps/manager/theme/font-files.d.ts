declare module '*.woff2' {
  const file: string;
  export default file;
}
