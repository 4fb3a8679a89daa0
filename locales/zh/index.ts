import account from "./account.json";
import notebook from "./notebook.json";
import practice from "./practice.json";
import scan from "./scan.json";
import tutorial from "./tutorial.json";
import wordLists from "./wordLists.json";

export default { ...notebook, ...account, practice, scan, tutorial, wordLists };
