import { defineStateTests } from "../defineStateTests";

defineStateTests({ shardIndex: 1, shardCount: 4 });
