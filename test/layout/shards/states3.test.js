import { defineStateTests } from "../defineStateTests";

defineStateTests({ shardIndex: 3, shardCount: 4 });
