<figure>
    <img
        src="/images/inherited-code.png"
        width="1200"
        height="800"
        alt="A desk lamp lights a monitor and an envelope in front of a night window"
    />
    <figcaption>The last evening. The plant is also yours now.</figcaption>
</figure>
<p>Dear colleague,</p>
<p>
    We have not met, and by the time you read this I shall be somewhere without a pager. They tell
    me you are very good. You will have had the repository for about a week, so I expect you have
    reached the stage of wanting to burn it down. I reached it on my fourth day. That was nineteen
    years ago, and I should like to pass on a few things that would not fit in the comments.
</p>
<p>
    The first is what it is for. It looks like four hundred thousand lines of tax rules. But on the
    last working day of each month, eleven thousand people who clean the county’s schools and grit
    its roads put a card in a machine, and there is money there. None of them has ever thought about
    us. That is the product. In nineteen years they have had to think about us twice, and I can tell
    you what I was wearing on both occasions.
</p>
<h2>About the ugly parts</h2>
<p>
    You will have found <code>adjust_final_v2</code>. Everybody does. It is nine hundred lines long
    and has a branch that applies only to people who were hired on the twenty-ninth of February and
    work in two departments. You will be thinking that no sane person would design such a thing, and
    nobody did. It began as twelve lines, and they were lovely. Each of the others is somebody who
    rang up.
</p>
<p>
    The leap-year branch is a Mrs Adeyemi-Holt, who does mornings at the library and afternoons at
    the baths. She was underpaid by four pounds and was extremely nice about it. She retires in
    three years, and then you may take it out.
</p>
<p>
    I do not say that all the ugliness is wisdom. A fair amount of it is me, on a Friday. The
    difficulty is that from the outside the two look exactly alike, and so I offer you the only
    method I ever found.
</p>
<ol>
    <li>Read the history of the line before you read the line.</li>
    <li>If that does not explain it, ask Maureen in Accounts.</li>
    <li>
        If Maureen does not know, add a log message and wait thirteen months. Some things happen
        only at the end of the tax year.
    </li>
    <li>Then delete it, and enjoy yourself.</li>
</ol>
<h2>About the rewrite</h2>
<p>
    Someone will propose one, probably in your second year, and it may be you. There have been
    three. You can see their remains in the directories called <code>new</code>,
    <code>next</code> and <code>platform</code>, like the walls of earlier cities. Each handled the
    first nine-tenths of the work beautifully in six months, and each then met Mrs Adeyemi-Holt.
</p>
<p>
    And yet hardly a line survives from the system I was given. We replaced it all, a room at a
    time, while living in it. The trick is the script called <code>compare</code>, which runs last
    month’s payroll through the old code and the new and lists every payslip that differs by a
    penny. It is the least clever program I ever wrote and the only one I am vain about. With it you
    can be as bold as you like.
</p>
<h2>About being clever</h2>
<p>
    There is a scheduler in the batch module that I wrote in my third year, when I had just read a
    book. It is general, elegant and configurable in every direction. It has only ever been used to
    run one job at two in the morning, and whenever it has broken I have needed a full day to
    understand it again. Near it is a long, flat, stupid function by a contractor named Pavel, who
    was with us for five weeks. I have never had to read it twice. I have come to regard Pavel as
    the finest engineer I ever worked with.
</p>
<blockquote>
    <p>
        Write for someone who is tired, frightened and has been woken up. It will generally be you.
    </p>
</blockquote>
<h2>About the bad day</h2>
<p>
    You will have one. When it comes, tell people at once, in plain words, before you know the
    cause. It is astonishing how kind they are in the first ten minutes and how much less so after
    lunch. Then eat something. Nothing I did on an empty stomach after midnight was ever still there
    a week later.
</p>
<p>
    That is all, I think. The certificate expires in March. The test that fails on the first of the
    month is right, and I never found out why. Please change anything you like, and do not be tender
    of my feelings; I should be much sadder to come back and find it all as I left it. One day you
    will open a file, mutter “what idiot wrote this,” and find your own name. On that day it is
    yours.
</p>
<p>The plant wants water on Mondays.</p>
<p>Yours, with real affection,<br />Odile</p>
