// Reached only through `import()`, which keeps the CSV and HTML parsers out of the app's start.
export { readTable } from "@/domain/word-lists/read-table";
export { writeList } from "@/domain/word-lists/write";
